import { baseApi, createQuery } from './baseApi';

export const {
  useListOpponentsQuery,
  useListDuelsQuery,
  useGetDuelQuery,
  useCreateDuelMutation,
  useAcceptDuelMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listOpponents: builder.query({
      query: createQuery('listOpponents', { opponents: [] }),
      providesTags: ['Groups', 'Duels'],
    }),
    listDuels: builder.query({
      query: createQuery('listDuels', { duels: [] }),
      providesTags: ['Duels'],
    }),
    getDuel: builder.query({ query: createQuery('getDuel'), providesTags: ['Duels'] }),
    createDuel: builder.mutation({ query: createQuery('createDuel'), invalidatesTags: ['Duels'] }),
    acceptDuel: builder.mutation({ query: createQuery('acceptDuel'), invalidatesTags: ['Duels'] }),
  }),
});
