import type { AgencyFeature } from '../feature';

export const authFeature: AgencyFeature = {
  registerRoutes(app) {
    app.post<{ Body: { password: string } }>(
      '/customers/:crn/verify-password',
      { config: { allowsUnknownCrn: true } },
      async ({ family, body }) => ({
        profile: family && family.password === body.password ? family.profile : null,
      }),
    );
    app.get('/customers/:crn/profile', async ({ family }) => family.profile);
  },
};
