import authRoutes from './auth-routes.js';
import credentialRoutes from './credential-routes.js';
import { Challenge, RecoveryCodes, Session, SignIn, TwoStepSetup, User } from './schemas.js';
import sessionRoutes from './session-routes.js';
import twoStepRoutes from './two-step-routes.js';
import userRoutes from './user-routes.js';

export default async function accountsModule(app) {
  for (const schema of [User, Session, Challenge, SignIn, TwoStepSetup, RecoveryCodes]) {
    app.addSchema(schema);
  }

  app.register(authRoutes);
  app.register(userRoutes);
  app.register(sessionRoutes);
  app.register(credentialRoutes);
  app.register(twoStepRoutes);
}
