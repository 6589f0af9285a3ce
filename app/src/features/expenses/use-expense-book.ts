import type { CurrencyConversion, ExpenseBook, SaveExpenseRequest } from '@golf/core';
import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { getEventQueryKey } from '../events/use-event';

/** The event's screen holds the socket, and invalidates this query through its key's prefix. */
function getQueryKey(eventId: string): QueryKey {
  return [...getEventQueryKey(eventId), 'expenses'];
}

export function useExpenseBook(eventId: string): UseQueryResult<ExpenseBook> {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: getQueryKey(eventId),
    queryFn: () => readJson(api.expenses[':id'].$get({ param: { id: encodeURIComponent(eventId) } })),
  });
  useRefetchOnFocus(query);
  return query;
}

interface ExpenseActions {
  saveExpense(expenseId: string, request: SaveExpenseRequest): Promise<void>;
  deleteExpense(expenseId: string): Promise<void>;
  saveConversion(conversion: CurrencyConversion | null): Promise<void>;
}

export function useExpenseActions(id: string): ExpenseActions {
  const route = useAccount().api.expenses[':id'];
  const queryClient = useQueryClient();
  const cacheBook = (book: ExpenseBook): void => {
    const queryKey = getQueryKey(id);
    queryClient.setQueryData(queryKey, book);
    // Another member's write may have been fetched while this response was in flight.
    void queryClient.invalidateQueries({ queryKey });
  };
  return {
    saveExpense: (expenseId, json) =>
      readJson(route.entries[':expenseId'].$put({ param: { id, expenseId }, json })).then(cacheBook),
    deleteExpense: (expenseId) =>
      readJson(route.entries[':expenseId'].$delete({ param: { id, expenseId } })).then(cacheBook),
    saveConversion: (conversion) =>
      readJson(route.conversion.$put({ param: { id }, json: { conversion } })).then(cacheBook),
  };
}

export function listBookCurrencies(book: ExpenseBook): string[] {
  return book.settlements.flatMap(({ currency, convertedCurrencies }) => [currency, ...convertedCurrencies]);
}
