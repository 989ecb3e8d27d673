import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../tests/support/render-component';
import { CardList } from './card-list';

function renderList(width) {
  renderComponent(
    <CardList
      data={['Header', 'Card']}
      isFullWidth={(item) => item === 'Header'}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );
  fireEvent(screen.root.findAllByType('View')[0], 'layout', {
    nativeEvent: { layout: { width, height: 800 } },
  });
}

function getCellWidth(text) {
  let ancestor = screen.getByText(text);
  while (!ancestor.props.layout) ancestor = ancestor.parent;
  return ancestor.props.layout.width;
}

it.each([
  [699, 1],
  [700, 2],
])('at a width of %d fits %d cards under one header', async (width, expectedColumnCount) => {
  renderList(width);
  await screen.findByText('Card');

  expect(getCellWidth('Header') / getCellWidth('Card')).toBe(expectedColumnCount);
});
