import type { DietList } from '../core/schemas/list.schema';

import { newAccount, type Served } from './account';

/** An account that shares its list under the name "Mum". */
export async function newOwner(server: Served, list?: DietList) {
  const owner = await newAccount(server, list);
  const { code } = await owner.backend.share.change({
    active: true,
    ownerName: 'Mum',
  });
  return { ...owner, code: code! };
}

/** An account that follows by that code, under the name "Cook". */
export async function newFollower(
  server: Served,
  code: string,
  ownList?: DietList,
) {
  const follower = await newAccount(server, ownList);
  const { id } = await follower.backend.follow.join({ code, name: 'Cook' });
  return { ...follower, followId: id };
}
