import { clockCompared } from '../copy.slice';
import type { Thunk } from '../root';

/** A slower reply says too little about when the server read its clock. */
const LONGEST_TRIP_MS = 3000;

export function compareClocks(serverNow: number, askedAt: number): Thunk {
  return (dispatch, _, { device }) => {
    const trip = device.now() - askedAt;
    if (trip >= 0 && trip <= LONGEST_TRIP_MS)
      dispatch(clockCompared(serverNow - device.now()));
  };
}
