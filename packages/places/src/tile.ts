import type { LngLat } from '@farm/shared';
import { STEPS_PER_DEGREE, type TileEntry, type TileFile } from './files';

export interface Place {
  name: string;
  /** Empty when the list has none. */
  subdistrict: string;
  region: string;
  at: LngLat;
  /** The position is a guess, which can be many kilometres off. */
  isApproximate: boolean;
}

/** Up to a few thousand neighbouring places, addressed by row. */
export class Tile {
  readonly names: string[];
  private readonly west: number;
  private readonly south: number;

  constructor(
    entry: TileEntry,
    readonly file: TileFile,
  ) {
    this.names = file.names.split('\n');
    this.west = Math.round(entry.west * STEPS_PER_DEGREE);
    this.south = Math.round(entry.south * STEPS_PER_DEGREE);
  }

  lng(row: number): number {
    return (this.west + this.file.x[row]!) / STEPS_PER_DEGREE;
  }

  lat(row: number): number {
    return (this.south + this.file.y[row]!) / STEPS_PER_DEGREE;
  }

  region(row: number): string {
    return this.file.areas[this.file.area[row]!]![1];
  }

  place(row: number): Place {
    const [subdistrict, region] = this.file.areas[this.file.area[row]!]!;
    return {
      name: this.names[row]!,
      subdistrict,
      region,
      at: [this.lng(row), this.lat(row)],
      isApproximate: row >= this.file.firstApproximate,
    };
  }
}
