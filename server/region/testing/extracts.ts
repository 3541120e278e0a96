import { movePoint } from '#domain/geo';
import { join } from 'node:path';
import { importRegion } from '../import-region';
import { writePbf } from '../osm/pbf-writer';

/** Draws a made-up extract, in metres east and north of `origin`. */
export function sketchExtract(origin) {
  const lists = { node: [], way: [], relation: [] };
  const add = (type, fields) =>
    lists[type].push({ type, id: lists[type].length + 1, ...fields });
  const at = (east, north) => movePoint(movePoint(origin, east, 90), north, 0);

  function node([east, north], tags = undefined) {
    const { lat, lng } = at(east, north);
    return add('node', { lat, lon: lng, tags });
  }

  const way = (refs, tags = undefined) => add('way', { refs, tags });
  const line = (spots, tags = undefined) =>
    way(
      spots.map(spot => node(spot)),
      tags,
    );

  async function save(server, name = 'sketch') {
    const file = join(server.context.settings.DATA_DIR, `${name}.osm.pbf`);
    await writePbf(file, Object.values(lists).flat());
    return file;
  }

  return {
    at,
    node,
    way,
    line,
    relation: (members, tags) => add('relation', { members, tags }),
    road: (name, ...spots) => line(spots, { highway: 'residential', name }),
    house: (spot, number, street, postcode, city = undefined) =>
      node(spot, {
        'addr:housenumber': number,
        'addr:street': street,
        'addr:postcode': postcode,
        'addr:city': city,
      }),
    save,
    async importInto(server, name = undefined) {
      const { DATA_DIR: dataDir, COUNTRY: country } = server.context.settings;
      return importRegion({ file: await save(server, name), dataDir, country });
    },
  };
}
