import { openMap } from '@test/map-actions';
import { renderApp } from '@test/render-app';

const mockLoadTiles = jest.fn((_zoom: number) => ({}));
jest.mock('@assets/map/zoom-0.json', () => mockLoadTiles(0));
jest.mock('@assets/map/zoom-2.json', () => mockLoadTiles(2));
jest.mock('@assets/map/zoom-4.json', () => mockLoadTiles(4));
jest.mock('@assets/map/zoom-6.json', () => mockLoadTiles(6));

test('a tile file is evaluated only when the map draws its level', async () => {
  await renderApp();
  expect(mockLoadTiles).not.toHaveBeenCalled();

  await openMap();
  expect(mockLoadTiles.mock.calls).toEqual([[4]]);
});
