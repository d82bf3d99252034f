import { createFriendship, type Demo } from './Demo';

/** Sam has a request from Omar to answer, and Jon left to find in the preview's contacts. */
export async function seedFriends({ people, crowd }: Demo): Promise<void> {
  const { sam, maya, lena, priya, omar, zoe, kit } = people;
  for (const friend of [maya, lena, priya, ...crowd.slice(0, 3)]) {
    await createFriendship(friend, sam);
  }
  await createFriendship(lena, maya);
  await createFriendship(priya, maya);
  await createFriendship(lena, priya);
  await createFriendship(kit, zoe);
  await omar.api.addFriend({ username: sam.username });
}
