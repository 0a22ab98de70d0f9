import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

const REQUIRED_FIELDS_BY_PATH = {
  '/payment/3dsecure/initialize': [
    ...['price', 'paidPrice', 'callbackUrl', 'conversationId', 'basketId', 'currency', 'installment'],
    ...['cardHolderName', 'cardNumber', 'expireMonth', 'expireYear', 'cvc'].map((name) => `paymentCard.${name}`),
    ...[
      'id',
      'name',
      'surname',
      'identityNumber',
      'email',
      'gsmNumber',
      'registrationAddress',
      'city',
      'country',
      'ip',
    ].map((name) => `buyer.${name}`),
    ...['contactName', 'address', 'city', 'country'].flatMap((name) => [
      `shippingAddress.${name}`,
      `billingAddress.${name}`,
    ]),
    ...['id', 'name', 'category1', 'itemType', 'price'].map((name) => `basketItems.0.${name}`),
  ],
  '/payment/v2/3dsecure/auth': ['paymentId', 'paidPrice', 'basketId', 'currency'],
  '/payment/detail': ['paymentId'],
  '/payment/cancel': ['paymentId'],
  '/v2/payment/refund': ['paymentId', 'price'],
  '/v2/reporting/payment/details': ['paymentId'],
};

const toKurus = (price) => Math.round(Number(price) * 100);
const createFailure = (errorCode) => ({ status: 'failure', errorCode, errorMessage: `Hata ${errorCode}` });
const readField = (body, path) => path.split('.').reduce((value, key) => value?.[key], body);

/**
 * iyzico's API on loopback, written from its documentation and independent of the client under test. It enforces the
 * authorization header, the required fields, the basket sum and the refund limit.
 */
export class IyzicoMock {
  config = { baseUrl: '', apiKey: 'test-api-key', secretKey: 'test-secret-key', buyerIdentityNumber: '11111111111' };
  /** `{ path, body }` of each request, oldest first. */
  requests = [];
  /** By path, a function `(response, createReply)` that answers in place of the mock. */
  overrides = {};
  payments = new Map();
  /** False simulates the days after the charge, when only a refund is possible. */
  isCancelAllowed = true;
  #httpServer;

  async start() {
    const app = express().use(express.text({ type: '*/*' }), (request, response) => {
      const body = request.method === 'GET' ? request.query : JSON.parse(request.body);
      this.requests.push({ path: request.path, body });
      const createReply = () => this.#findViolation(request, body) ?? this.#runOperation(request.path, body);
      const override = this.overrides[request.path];
      if (override) override(response, createReply);
      else response.json(createReply());
    });
    this.#httpServer = app.listen(0, '127.0.0.1');
    await once(this.#httpServer, 'listening');
    this.config.baseUrl = `http://127.0.0.1:${this.#httpServer.address().port}`;
    return this;
  }

  stop() {
    this.#httpServer.close();
    this.#httpServer.closeAllConnections();
  }

  /** Passes the bank's challenge, and returns the callback that the bank's page would post. */
  passChallenge(conversationId) {
    const payment = [...this.payments.values()].find((entry) => entry.conversationId === conversationId);
    payment.paymentStatus = 'CALLBACK_THREEDS';
    const { paymentId, callbackUrl } = payment;
    const signature = this.#sign(`:${conversationId}:1:${paymentId}:success`);
    const fields = { status: 'success', paymentId, conversationData: '', conversationId, mdStatus: '1', signature };
    return { path: new URL(callbackUrl).pathname, fields };
  }

  #sign(text) {
    return createHmac('sha256', 'test-secret-key').update(text).digest('hex');
  }

  #findViolation(request, body) {
    const randomKey = request.get('x-iyzi-rnd');
    const signature = this.#sign(randomKey + request.path + (request.body ?? ''));
    const credentials = `apiKey:test-api-key&randomKey:${randomKey}&signature:${signature}`;
    if (request.get('Authorization') !== `IYZWSv2 ${btoa(credentials)}`) return createFailure('1000');
    if (REQUIRED_FIELDS_BY_PATH[request.path].some((path) => !readField(body, path))) return createFailure('11');
  }

  #runOperation(path, body) {
    if (path === '/payment/3dsecure/initialize') return this.#initialize(body);
    const payment = this.payments.get(body.paymentId);
    if (!payment) return createFailure('5087');
    switch (path) {
      case '/payment/v2/3dsecure/auth':
        return this.#authorize(payment, body);
      case '/payment/detail':
        return { ...this.#describePayment(payment, body), paymentStatus: payment.paymentStatus };
      case '/payment/cancel':
        return this.isCancelAllowed
          ? this.#refund(payment, { ...body, price: payment.paidPrice })
          : createFailure('5088');
      case '/v2/payment/refund':
        return this.#refund(payment, body);
      default:
        return { status: 'success', payments: [{ paymentRefundStatus: this.#getRefundStatus(payment) }] };
    }
  }

  #initialize({ conversationId, basketId, price, paidPrice, basketItems, callbackUrl }) {
    const itemPrices = basketItems.map((item) => toKurus(item.price));
    if (itemPrices.some((itemPrice) => itemPrice <= 0)) return createFailure('5050');
    if (itemPrices.reduce((sum, itemPrice) => sum + itemPrice) !== toKurus(price)) return createFailure('5062');
    const paymentId = String(12_345_678 + this.payments.size);
    const payment = {
      paymentId,
      conversationId,
      basketId,
      callbackUrl,
      price: Number(price),
      paidPrice: Number(paidPrice),
    };
    this.payments.set(paymentId, { ...payment, paymentStatus: 'INIT_THREEDS', refundedKurus: 0 });
    const threeDSHtmlContent = Buffer.from('<p>Doğrulama</p>').toString('base64');
    const signature = this.#sign(`${paymentId}:${conversationId}`);
    return { status: 'success', paymentId, conversationId, threeDSHtmlContent, signature };
  }

  #authorize(payment, body) {
    const matchesInitialize = Number(body.paidPrice) === payment.paidPrice && body.basketId === payment.basketId;
    if (!matchesInitialize || payment.paymentStatus !== 'CALLBACK_THREEDS') return createFailure('5115');
    payment.paymentStatus = 'SUCCESS';
    return this.#describePayment(payment, body);
  }

  #describePayment({ paymentId, basketId, paidPrice, price }, { conversationId }) {
    const signature = this.#sign(`${paymentId}:TRY:${basketId}:${conversationId}:${paidPrice}:${price}`);
    const fields = { paymentId, currency: 'TRY', basketId, conversationId, paidPrice, price };
    return { status: 'success', ...fields, fraudStatus: 1, signature };
  }

  #refund(payment, { price, conversationId }) {
    const refundedKurus = payment.refundedKurus + toKurus(price);
    if (payment.paymentStatus !== 'SUCCESS' || refundedKurus > toKurus(payment.paidPrice)) return createFailure('5093');
    payment.refundedKurus = refundedKurus;
    const { paymentId } = payment;
    const signature = this.#sign(`${paymentId}:${Number(price)}:TRY:${conversationId}`);
    return { status: 'success', paymentId, price: Number(price), currency: 'TRY', conversationId, signature };
  }

  #getRefundStatus({ refundedKurus, paidPrice }) {
    if (refundedKurus === 0) return 'NOT_REFUNDED';
    return refundedKurus === toKurus(paidPrice) ? 'TOTALLY_REFUNDED' : 'PARTIALLY_REFUNDED';
  }
}

/** Overrides for `IyzicoMock.overrides`, none of which applies the operation. */
export const IYZICO_FAULTS = {
  hang: () => {},
  'HTTP 500': (response) => response.status(500).json(createFailure('1')),
  'an HTML page': (response) => response.type('html').send('<h1>Bad Gateway</h1>'),
  'unrelated JSON': (response) => response.json({ hello: [1, 2] }),
  'a dropped connection': (response) => response.destroy(),
};
