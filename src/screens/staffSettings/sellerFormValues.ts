import type { ShopSettings } from '../../api/staffSettings';

export function toSellerFormValues({ seller, returnCarrier }: ShopSettings) {
  return {
    tradeName: seller?.tradeName ?? '',
    address: seller?.address ?? '',
    phone: seller?.phone ?? '',
    email: seller?.email ?? '',
    taxOffice: seller?.taxOffice ?? '',
    taxNumber: seller?.taxNumber ?? '',
    mersisNumber: seller?.mersisNumber ?? '',
    kepAddress: seller?.kepAddress ?? '',
    chamber: seller?.chamber ?? '',
    returnCarrierId: returnCarrier?.id ?? '',
  };
}

export function toSellerBody(values: ReturnType<typeof toSellerFormValues>) {
  return {
    ...values,
    mersisNumber: values.mersisNumber.trim() || null,
    kepAddress: values.kepAddress.trim() || null,
    chamber: values.chamber.trim() || null,
  };
}
