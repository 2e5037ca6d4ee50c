// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = ['health'];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getReadiness: build.query({
        query: () => ({ url: `/ready` }),
        providesTags: ['health'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const { useGetHealthQuery, useGetReadinessQuery } = injectedRtkApi;
