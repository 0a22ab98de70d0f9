export async function listProducts(server, query = {}) {
  const response = await server.guest.get('/products').query(query).expect(200);
  return response.body;
}

export async function listTitles(server, query = {}) {
  return (await listProducts(server, query)).items.map((item) => item.title);
}

export async function getProduct(server, productId) {
  return (await server.guest.get(`/products/${productId}`).expect(200)).body;
}

export function getTimeAfterMinutes(server, minuteCount) {
  return new Date(server.dependencies.clock.now().getTime() + minuteCount * 60_000).toISOString();
}

export const getFieldProblems = (response) => response.body.details.fields.map(({ path, reason }) => [path, reason]);
