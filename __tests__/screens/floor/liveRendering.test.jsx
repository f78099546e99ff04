import { MachineTile } from '../../../components/staff/live/MachineTile.jsx';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import { renderStaffApp } from '../../../test-utils/renderApp.jsx';
import { waitUntil } from '../../../test-utils/waitUntil.js';

const MACHINE_COUNT = 200;

// Ten columns, so that the list mounts every tile.
const WALL_WINDOW = { width: 1920, height: 1080, scale: 1, fontScale: 1 };

/** Maps each tile's code to the props of its child, which React creates anew when the tile renders. */
function getRenderedProps(app) {
  const tiles = app.UNSAFE_getAllByType(MachineTile.type);
  return new Map(tiles.map((tile) => [tile.props.code, tile.children[0].props]));
}

test("one machine's stop renders one tile of 200, although it moves to the top", async () => {
  const plant = await createFloorPlant();
  const machines = await Promise.all(
    Array.from({ length: MACHINE_COUNT - 1 }, (_, index) =>
      plant.addRecord('machines', { code: `PRS-${index}` }),
    ),
  );
  const app = await renderStaffApp(plant, 'manager', { windowSize: WALL_WINDOW });
  await waitUntil(() => expect(getRenderedProps(app).size).toBe(MACHINE_COUNT));
  const propsBefore = getRenderedProps(app);

  await plant.addDowntime({ machine_id: machines[150].id });
  await app.findByText(/^Unexplained/);

  const propsAfter = getRenderedProps(app);
  const renderedCodes = [...propsBefore.keys()].filter(
    (code) => propsAfter.get(code) !== propsBefore.get(code),
  );
  expect(renderedCodes).toEqual(['PRS-150']);
});
