/** @param {import('axios').AxiosInstance} client */
export async function sendFeatured(client, designId, isFeatured) {
  await client.request({
    method: isFeatured ? 'put' : 'delete',
    url: `/moderation/designs/${designId}/feature`,
  });
}
