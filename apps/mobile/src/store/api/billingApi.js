import { rankPlans } from '../../domain/plans';
import { baseApi } from './baseApi';

export const { useGetPlansQuery } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getPlans: builder.query({
      queryFn: (_, { extra: { billing } }) =>
        billing.getPlans().then(
          (plans) => ({ data: rankPlans(plans) }),
          ({ message }) => ({ error: { message } }),
        ),
      // Prices and trial eligibility must be current each time the paywall opens.
      keepUnusedDataFor: 0,
    }),
  }),
});
