import {formatCount} from '../../domain/format';
import type {Product} from '../../services/billing';

export const PERIOD_LABELS: Record<Product['period'], string> = {
  year: 'Yearly',
  month: 'Monthly',
};

export function getProductDetails({
  localizedPrice,
  period,
  freeTrial,
}: Product): string[] {
  const price = `${localizedPrice} / ${period}`;
  return freeTrial
    ? [price, `${freeTrial.count}-${freeTrial.unit} free trial`]
    : [price];
}

export function getRenewalTerms({
  localizedPrice,
  period,
  freeTrial,
}: Product): string {
  const price = `${localizedPrice} a ${period}`;
  const offer = freeTrial
    ? `Free for ${formatCount(freeTrial.count, freeTrial.unit)}, then ${price}`
    : price;
  return `${offer}. Renews automatically until you cancel in your store account.`;
}
