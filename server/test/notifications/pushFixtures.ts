import { verify } from 'node:crypto';

export const PUSH_MESSAGE = {
  notificationId: '0b0e7c1e-5f0a-4c57-9d53-0c1f6a1f7a10',
  userId: '7d1f3b52-8c5e-4a0b-a6f1-2f4b9d7c3e21',
  topic: 'orders',
  title: 'Siparişin kargoda',
  body: 'Yurtiçi Kargo, 123',
  deepLink: 'rampa://orders/1',
};

export function decodeJwt(jwt, publicKey) {
  const [header, claims, signature] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  return {
    header: JSON.parse(Buffer.from(header, 'base64url')),
    claims: JSON.parse(Buffer.from(claims, 'base64url')),
    hasValidSignature: verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
  };
}

export const respondWithJson =
  (status, body, headers = {}) =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));

export const respondWithGarbage = (status) => (response) => response.writeHead(status).end('<html>proxy error');

export const leaveUnanswered = () => {};
