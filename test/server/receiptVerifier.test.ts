import {combineVerifiers} from '../../server/receipts/receiptVerifier';

test.each([
  ['eyJhbGciOiJFUzI1NiJ9.e30.c2ln', 'appStore', 'googlePlay'],
  ['eyJhbGciOiJub25lIn0.e30.', 'appStore', 'googlePlay'],
  ['kbnhmdpj.AO-J1Oy_token', 'googlePlay', 'appStore'],
  ['kbnhmdpj.AO-J1Oy.token', 'googlePlay', 'appStore'],
])('sends %s only to the %s verifier', (receipt, expectedStore, otherStore) => {
  const verifiers = {
    appStore: {getEntitlement: jest.fn()},
    googlePlay: {getEntitlement: jest.fn()},
  };
  const {signal} = new AbortController();

  combineVerifiers(verifiers).getEntitlement(receipt, signal);

  expect(verifiers[expectedStore].getEntitlement).toHaveBeenCalledWith(
    receipt,
    signal,
  );
  expect(verifiers[otherStore].getEntitlement).not.toHaveBeenCalled();
});
