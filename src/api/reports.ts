import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { sendRawRequest, sendRequest, type Schemas } from './client';
import { queryClient } from './queryClient';

export type Overview = Schemas['StaffOverview'];
export type SalesReport = Schemas['SalesReport'];
export type SalesPeriod = '7' | '30';

/** Calendar days, as "2027-01-10"; both are included. */
export interface DayRange {
  from: string;
  to: string;
}

const REPORTS_KEY = ['reports'];
const EXPORT_TIMEOUT_MS = 180_000;
const BYTE_ORDER_MARK = '\uFEFF';

export const refreshReports = () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }, { cancelRefetch: false });

export function useOverviewQuery() {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'overview'],
    queryFn: ({ signal }) => sendRequest('get', '/staff/overview', { signal }),
  });
}

export function useSalesReportQuery(dayCount: SalesPeriod) {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'sales', dayCount],
    queryFn: ({ signal }) => sendRequest('get', '/staff/reports/sales', { query: { dayCount }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useOrderCountQuery(range: DayRange, { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'orderCount', range],
    queryFn: ({ signal }) => sendRequest('get', '/staff/reports/order-count', { query: range, signal }),
    enabled,
  });
}

export async function downloadOrdersCsv(range: DayRange): Promise<string> {
  const text = await sendRawRequest<string>({
    method: 'get',
    url: '/staff/reports/orders.csv',
    params: range,
    timeout: EXPORT_TIMEOUT_MS,
  });
  // Excel needs the byte order mark, which some platforms remove as they decode the response.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
