/**
 * `version` is the one that the moderator reviewed; the server refuses to feature any other.
 *
 * @param {import('axios').AxiosInstance} client
 */
export async function sendFeatured(client, { id, version }, isFeatured) {
  const url = `/moderation/designs/${id}/feature`;
  await (isFeatured ? client.put(url, { version }) : client.delete(url));
}
