import type { Coordinates } from '@barsati/domain';

export interface Row extends Coordinates {
  name: string;
  aliases: string[];
  /** Present only in cities.json. */
  state?: string;
}

/** Parses `Name|Alias|Alias,lat,lng[,state]`. A string costs less Hermes bytecode than a tuple. */
export function parseRow(row: string): Row {
  const [names = '', lat, lng, state] = row.split(',');
  const [name = '', ...aliases] = names.split('|');
  return { name, aliases, lat: Number(lat), lng: Number(lng), state };
}

/** Returns a pattern for unparsed rows whose name or alias starts with the alphanumeric `prefix`. */
export function createRowPrefixPattern(prefix: string): RegExp {
  return new RegExp(`^(?:[^|]*\\|)*${[...prefix].join('[ -]?')}`, 'i');
}
