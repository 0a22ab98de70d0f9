import type { PaymentRequest } from '../../src/adapters/payment/PaymentProvider.ts';
import { formatKurus } from '../../src/lib/money.ts';
import { html } from '../../src/modules/pages/html.ts';

/** The form's address is relative, so it reaches the dev server under whichever address the app uses for the API. */
export function renderBankPage({ attemptId, orderReference, amountKurus, card }: PaymentRequest): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Test Bank 3D Secure</title>
        <style>
          body {
            margin: 0 auto;
            max-width: 420px;
            padding: 24px;
            background: #f4f6fa;
            color: #14203a;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          h1 {
            margin: 0;
            font-size: 22px;
          }
          dl {
            display: grid;
            grid-template-columns: auto 1fr;
            gap: 8px;
            padding: 16px;
            border-radius: 12px;
            background: white;
          }
          dd {
            margin: 0;
            font-weight: 600;
            text-align: right;
          }
          button {
            width: 100%;
            min-height: 48px;
            margin-top: 12px;
            border: 1px solid #1c4fd8;
            border-radius: 8px;
            background: white;
            color: #1c4fd8;
            font: inherit;
            font-weight: 600;
          }
          button[value='pass'] {
            background: #1c4fd8;
            color: white;
          }
        </style>
      </head>
      <body>
        <h1>Test Bank · 3D Secure</h1>
        <p>This page stands in for the bank. No money moves.</p>
        <dl>
          <dt>Order</dt>
          <dd>${orderReference}</dd>
          <dt>Amount</dt>
          <dd>${formatKurus(amountKurus)}</dd>
          <dt>Card</dt>
          <dd>•••• ${card.cardNumber.slice(-4)}</dd>
        </dl>
        <form method="post" action="/dev/bank/${attemptId}">
          <button name="decision" value="pass">Pass</button>
          <button name="decision" value="fail">Fail</button>
          <button name="decision" value="cancel">Cancel</button>
        </form>
      </body>
    </html>`.markup;
}
