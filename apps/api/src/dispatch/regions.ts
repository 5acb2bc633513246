import type { PlaceIndex } from '@farm/places';
import { openPlaces } from '@farm/places/node';
import type { LngLat } from '@farm/shared';
import { PATHS } from '../paths';

/** Which districts a site may be in, from the same village list as the app's. */
export class Regions {
  private constructor(private readonly places: PlaceIndex) {}

  static async open(): Promise<Regions> {
    return new Regions(await openPlaces(PATHS.places));
  }

  /** The nearest place's district first. None means that there is no service. */
  async at(place: LngLat): Promise<string[]> {
    return (await this.places.locate(place))?.regions ?? [];
  }
}
