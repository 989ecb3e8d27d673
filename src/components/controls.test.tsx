import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceClock } from '../../tests/support/clock';
import { renderComponent } from '../../tests/support/render-component';
import { ActionButton } from './action-button';
import { ChannelPicon } from './channel-picon';
import { FormField } from './form-field';
import { ProgressBar } from './progress-bar';
import { SwitchRow } from './switch-row';
import { TabStrip } from './tab-strip';
import { ToastProvider, useToast } from './toast';

describe('ActionButton', () => {
  it.each([
    [{}, 1],
    [{ isBusy: true }, 0],
    [{ isDisabled: true }, 0],
  ])('with %j calls onPress %d times', (props, expectedCallCount) => {
    const onPress = jest.fn();
    renderComponent(<ActionButton label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('FormField', () => {
  it('shows the error as an alert', () => {
    renderComponent(<FormField label="Host" error="Enter a host" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a host');
  });

  it('masks a password', () => {
    renderComponent(<FormField label="Password" secureTextEntry />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a password on request', () => {
    renderComponent(<FormField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('forwards blur, on which forms validate', () => {
    const onBlur = jest.fn();
    renderComponent(<FormField label="Host" onBlur={onBlur} />);

    fireEvent(screen.getByLabelText('Host'), 'blur');

    expect(onBlur).toHaveBeenCalledTimes(1);
  });
});

describe('SwitchRow', () => {
  it.each([
    [true, false],
    [false, true],
  ])('toggles from %s to %s', (value, expected) => {
    const onValueChange = jest.fn();
    renderComponent(<SwitchRow title="Use HTTPS" value={value} onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Use HTTPS', checked: value }));

    expect(onValueChange).toHaveBeenCalledWith(expected);
  });
});

describe('TabStrip', () => {
  it('reports the key of the pressed tab', () => {
    const onSelect = jest.fn();
    const tabs = [
      { key: 'favourites', label: 'Favourites' },
      { key: 'sport', label: 'Sport' },
    ];
    renderComponent(<TabStrip tabs={tabs} selectedKey="favourites" onSelect={onSelect} />);

    fireEvent.press(screen.getByRole('tab', { selected: false }));

    expect(onSelect).toHaveBeenCalledWith('sport');
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.25, '25%'],
    [-1, '0%'],
    [7, '100%'],
    [NaN, '0%'],
  ])('fills a progress of %d to %s', (progress, width) => {
    render(<ProgressBar progress={progress} />);

    expect(screen.root.findAllByType('View').at(-1)).toHaveStyle({ width });
  });
});

describe('ChannelPicon', () => {
  it('shows initials without a source', () => {
    renderComponent(<ChannelPicon name="Valley Local" source={null} />);

    expect(screen.getByText('VL', { hidden: true })).toBeOnTheScreen();
  });

  it('reports a load failure', () => {
    const onError = jest.fn();
    renderComponent(
      <ChannelPicon
        name="Valley Local"
        source={{ uri: 'http://127.0.0.1/picon/valley.png' }}
        onError={onError}
      />,
    );

    fireEvent(screen.getByTestId('channel-picon-image', { hidden: true }), 'error', {
      nativeEvent: { error: '404' },
    });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('toast', () => {
  function RecordButton() {
    const showToast = useToast();
    return <ActionButton label="Record" onPress={() => showToast('Timer set')} />;
  }

  it.each([
    [0, 1],
    [4000, 0],
  ])('after %d ms has %d messages on screen', async (elapsedMs, expectedCount) => {
    renderComponent(
      <ToastProvider>
        <RecordButton />
      </ToastProvider>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Record' }));
    await advanceClock(elapsedMs);

    expect(screen.queryAllByText('Timer set')).toHaveLength(expectedCount);
  });
});
