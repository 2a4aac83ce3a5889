import rateLimit from '@fastify/rate-limit';
import pLimit from 'p-limit';
import { z } from 'zod';
import { signInSchema, signUpSchema } from '../../libs/account/credentials.js';
import { createIdentityVerifiers, PROVIDER_NAMES } from '../auth/identityTokens.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { Refusal, validateBody } from '../errors.js';

const REFRESH_GRACE_SECONDS = 90 * 24 * 60 * 60;
// Generous, as a whole company may share one address. The limit per account stops guessing.
const CALLS_PER_ADDRESS = { max: 1000, timeWindow: '1 minute' };
const FAILURES_PER_ACCOUNT = { max: 10, timeWindow: '15 minutes', cache: 100000 };
// Node has four worker threads, and files and tokens need one of them.
const PARALLEL_HASHES = 3;

const oauthSchema = z.object({
  provider: z.enum(PROVIDER_NAMES, `The provider must be ${PROVIDER_NAMES.join(' or ')}`),
  idToken: z.string('The identity token is missing')
});

function tooManyAttempts({ ttl }) {
  const minutes = Math.max(1, Math.ceil(ttl / 60000));
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal(429, `Too many attempts. Try again in ${wait}`);
}

const passwordIdentity = (email) => ({ provider: 'password', subject: email });

export async function authRoutes(app, { settings, users, sessions }) {
  await app.register(rateLimit, {
    ...CALLS_PER_ADDRESS,
    errorResponseBuilder: (request, limit) => tooManyAttempts(limit)
  });
  const countFailure = app.createRateLimit({
    ...FAILURES_PER_ACCOUNT,
    keyGenerator: (request) => validateBody(signInSchema, request).email
  });
  const whenThreadIsFree = pLimit(PARALLEL_HASHES);
  const verifiers = createIdentityVerifiers(settings.providers);

  // An attempt counts as failed until it succeeds, so a burst of guesses cannot pass the limit.
  async function checkPassword(request, { email, password }) {
    const failures = await countFailure(request);
    if (failures.isExceeded) throw tooManyAttempts(failures);
    const user = users.findByIdentity(passwordIdentity(email));
    if (!(await verifyPassword(password, user?.passwordHash))) {
      throw new Refusal(401, 'The e-mail address or the password is wrong');
    }
    await countFailure(request, { refund: true });
    return user;
  }

  app.post('/auth/signup', async (request) => {
    const { email, password } = validateBody(signUpSchema, request);
    const passwordHash = await whenThreadIsFree(hashPassword, password);
    const user = users.create({ ...passwordIdentity(email), email, passwordHash });
    if (!user) throw new Refusal(409, 'This e-mail address has an account already. Sign in');
    return sessions.open(user);
  });

  app.post('/auth/login', async (request) => {
    const credentials = validateBody(signInSchema, request);
    return sessions.open(await whenThreadIsFree(checkPassword, request, credentials));
  });

  app.post('/auth/oauth', async (request) => {
    const { provider, idToken } = validateBody(oauthSchema, request);
    const identity = { provider, ...(await verifiers[provider](idToken)) };
    return sessions.open(users.findByIdentity(identity) ?? users.create(identity));
  });

  app.post('/auth/refresh', async (request) =>
    sessions.open(await sessions.requireUser(request, REFRESH_GRACE_SECONDS))
  );
}
