export { redirectSystemPath } from '@/features/player/deep-link/redirect-system-path';
