import { screen, waitFor } from '@testing-library/react-native';

export async function expectCardTitles(expectedTitles: string[]) {
  const getTitles = () =>
    screen.getAllByRole('link').map((card) => card.props.accessibilityLabel.split(',')[0]);
  await waitFor(() => expect(getTitles()).toEqual(expectedTitles));
}
