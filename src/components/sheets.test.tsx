import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceClock } from '../../tests/support/clock';
import { renderComponent } from '../../tests/support/render-component';
import { ConfirmSheet } from './confirm-sheet';
import { OptionSheet } from './option-sheet';

function RowMenu({ onDelete = jest.fn() }) {
  const [openSheet, setOpenSheet] = useState('menu');
  const close = () => setOpenSheet('none');
  const deleteOption = { key: 'delete', label: 'Delete…', onPress: () => setOpenSheet('confirm') };
  return (
    <>
      <OptionSheet
        title="Menu"
        isVisible={openSheet === 'menu'}
        onClose={close}
        options={[deleteOption]}
      />
      <ConfirmSheet
        title="Delete it?"
        confirmLabel="Delete"
        isVisible={openSheet === 'confirm'}
        onClose={close}
        onConfirm={onDelete}
      />
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function dragSheet(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { translationY: 0 },
      { translationY, velocityY: 0 },
    ]),
  );
}

describe('OptionSheet', () => {
  it('marks the selected choice', () => {
    const options = [
      { key: 'fit', label: 'Fit', isSelected: false, onPress: jest.fn() },
      { key: 'fill', label: 'Fill', isSelected: true, onPress: jest.fn() },
    ];

    renderComponent(<OptionSheet isVisible onClose={jest.fn()} options={options} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Fill');
  });

  it('shows emptyText without options', () => {
    renderComponent(
      <OptionSheet isVisible onClose={jest.fn()} options={[]} emptyText="No subtitles available" />,
    );

    expect(screen.getByText('No subtitles available')).toBeOnTheScreen();
  });

  it('is replaced by the sheet that its option opens', () => {
    renderComponent(<RowMenu />);

    pressButton('Delete…');

    expect(screen.getByRole('heading')).toHaveTextContent('Delete it?');
  });

  it('closes on a press of the backdrop', async () => {
    renderComponent(<RowMenu />);

    pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('Menu')).not.toBeOnTheScreen());
  });

  it('closes when dragged down', async () => {
    renderComponent(<RowMenu />);

    dragSheet(120);

    await waitFor(() => expect(screen.queryByText('Menu')).not.toBeOnTheScreen());
  });

  it('stays open after a short drag', async () => {
    renderComponent(<RowMenu />);

    dragSheet(30);
    await advanceClock(1000);

    expect(screen.getByText('Menu')).toBeOnTheScreen();
  });
});

describe('ConfirmSheet', () => {
  it.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])('closes on %s and calls onConfirm %d times', (buttonName, expectedCallCount) => {
    const onDelete = jest.fn();
    renderComponent(<RowMenu onDelete={onDelete} />);
    pressButton('Delete…');

    pressButton(buttonName);

    expect(onDelete).toHaveBeenCalledTimes(expectedCallCount);
    expect(screen.queryByText('Delete it?')).toBeNull();
  });

  it('has no Cancel without onConfirm', () => {
    renderComponent(
      <ConfirmSheet isVisible title="Not enough storage" confirmLabel="OK" onClose={jest.fn()} />,
    );

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});
