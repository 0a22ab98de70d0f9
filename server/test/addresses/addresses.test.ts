import { describe, expect, it } from 'vitest';
import { createTestAddress, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const ADDRESS_INPUT = {
  fullName: 'Deniz Yılmaz',
  phone: '0532 000 00 00',
  city: 'İstanbul',
  district: 'Kadıköy',
  line: 'Moda Cad. 14/3',
};

const postAddress = (user, overrides = {}) => user.api.post('/me/addresses').send({ ...ADDRESS_INPUT, ...overrides });
const listAddresses = async (user) => (await user.api.get('/me/addresses').expect(200)).body.items;

describe('GET /provinces', () => {
  it('lists 81 provinces with 973 districts', async () => {
    const { items } = (await server.guest.get('/provinces').expect(200)).body;

    expect([items.length, items.flatMap((province) => province.districts).length]).toEqual([81, 973]);
  });
});

describe('POST /me/addresses', () => {
  it('stores the address with an E.164 phone', async () => {
    const user = await createTestUser(server);

    await postAddress(user, { postalCode: '06 100' }).expect(201);

    expect(await listAddresses(user)).toMatchObject([
      { ...ADDRESS_INPUT, phone: '+905320000000', postalCode: '06100' },
    ]);
  });

  it.each([
    ['istanbul', 'kadikoy', 'İstanbul', 'Kadıköy'],
    [' ISTANBUL ', 'KADIKÖY', 'İstanbul', 'Kadıköy'],
    ['İZMİR', 'karsiyaka', 'İzmir', 'Karşıyaka'],
    ['ığdır', 'MERKEZ', 'Iğdır', 'Merkez'],
  ])('stores %j and %j as %s and %s', async (city, district, expectedCity, expectedDistrict) => {
    const response = await postAddress(await createTestUser(server), { city, district });

    expect(response.body).toMatchObject({ city: expectedCity, district: expectedDistrict });
  });

  it('stores an empty postalCode as null', async () => {
    const response = await postAddress(await createTestUser(server), { postalCode: '' });

    expect(response.body.postalCode).toBeNull();
  });

  it.each([
    [{ city: 'Atina' }, 'city', 'city_unknown'],
    [{ district: 'Çankaya' }, 'district', 'district_unknown'],
    [{ postalCode: '3471' }, 'postalCode', 'postal_code_invalid'],
    [{ phone: '0212 555 00 00' }, 'phone', 'phone_not_mobile'],
    [{ line: '   ' }, 'line', 'too_small'],
  ])('returns 400 with the reason for %j', async (overrides, path, reason) => {
    const response = await postAddress(await createTestUser(server), overrides).expect(400);

    expect(response.body.details.fields).toMatchObject([{ path, reason }]);
  });

  it('stores a repeated address once', async () => {
    const user = await createTestUser(server);
    await postAddress(user).expect(201);

    const response = await postAddress(user).expect(201);

    expect(await listAddresses(user)).toEqual([response.body]);
  });

  it('stores at most 20 addresses under concurrent requests', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all(
      Array.from({ length: 22 }, (_value, index) => postAddress(user, { line: `Moda Cad. ${index}` })),
    );

    expect(responses.filter((response) => response.body.code === 'too_many_addresses')).toHaveLength(2);
    expect(await listAddresses(user)).toHaveLength(20);
  });
});

describe('an existing address', () => {
  it('is replaced by PUT', async () => {
    const user = await createTestUser(server);
    const { id } = await createTestAddress(server, user, { postalCode: '34710' });

    await user.api.put(`/me/addresses/${id}`).send(ADDRESS_INPUT).expect(200);

    expect(await listAddresses(user)).toMatchObject([{ id, line: ADDRESS_INPUT.line, postalCode: null }]);
  });

  it('is removed by DELETE', async () => {
    const user = await createTestUser(server);
    const { id } = await createTestAddress(server, user);

    await user.api.delete(`/me/addresses/${id}`).expect(204);

    expect(await listAddresses(user)).toEqual([]);
  });

  it('is not listed for another user', async () => {
    await createTestAddress(server, await createTestUser(server));

    expect(await listAddresses(await createTestUser(server))).toEqual([]);
  });

  it.each(['put', 'delete'])('returns 404 to %s from another user', async (method) => {
    const { id } = await createTestAddress(server, await createTestUser(server));
    const otherUser = await createTestUser(server);

    await otherUser.api[method](`/me/addresses/${id}`).send(ADDRESS_INPUT).expect(404);
  });
});
