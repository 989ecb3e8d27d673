import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { RecordingDirectory } from '@/enigma2/types';

export interface DirectoryNavigation {
  current: RecordingDirectory;
  /** From the location down to the parent of `current`. */
  ancestors: RecordingDirectory[];
  openLocation(location: RecordingDirectory): void;
  openSubdirectory(directory: RecordingDirectory): void;
  openAncestor(index: number): void;
}

export function useDirectoryNavigation(defaultLocation: RecordingDirectory): DirectoryNavigation {
  const [openedDirectories, setOpenedDirectories] = useState<RecordingDirectory[]>([]);
  const current = openedDirectories.at(-1) ?? defaultLocation;
  const ancestors = openedDirectories.slice(0, -1);
  const hasParent = ancestors.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!hasParent || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setOpenedDirectories((directories) => directories.slice(0, -1));
        return true;
      });
      return () => subscription.remove();
    }, [hasParent]),
  );

  return {
    current,
    ancestors,
    openLocation: (location) => setOpenedDirectories([location]),
    openSubdirectory: (directory) => setOpenedDirectories([...ancestors, current, directory]),
    openAncestor: (index) => setOpenedDirectories(ancestors.slice(0, index + 1)),
  };
}
