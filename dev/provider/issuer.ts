import express, { Router } from 'express';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableResponse,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import { z } from 'zod';
import type { ProviderName } from '../../domain/wire/social';
import { hashOf } from '../../server/secrets';
import { consentPage, formPostPage } from './pages';

const consentSchema = z.object({
  email: z.string().default(''),
  verified: z.stringbool().default(false),
  cancel: z.stringbool().default(false),
});
type Consent = z.infer<typeof consentSchema>;

/** How one provider departs from oauth2-mock-server's plain OpenID Connect. */
export interface Habits {
  cancelError: string;
  emailClaims(consent: Consent): Record<string, unknown>;
  acceptsSecret(secret: string, issuer: string): boolean | Promise<boolean>;
  acceptsRequest?(query: URLSearchParams): boolean;
  signAgain?(idToken: string): string;
}

export interface LocalIssuer {
  router: Router;
  /** Its events let a test change a token before it is signed or sent. */
  service: OAuth2Service;
}

export async function createIssuer(
  name: ProviderName,
  url: string,
  habits: Habits,
): Promise<LocalIssuer> {
  const service = new OAuth2Service(new OAuth2Issuer());
  service.issuer.url = url;
  await service.issuer.keys.generate('RS256');
  const consentOfCode = new Map<unknown, Consent>();

  service.on(
    'beforeTokenSigning',
    ({ payload }: MutableToken, { body }: TokenRequestIncomingMessage) => {
      const consent = consentOfCode.get(body.code);
      if (consent)
        Object.assign(payload, habits.emailClaims(consent), { sub: hashOf(name + consent.email) });
    },
  );
  service.on(
    'beforeResponse',
    ({ body }: MutableResponse, request: TokenRequestIncomingMessage) => {
      consentOfCode.delete(request.body.code);
      if (body && habits.signAgain) body.id_token = habits.signAgain(String(body.id_token));
    },
  );

  /** The mock's own endpoint approves at once, so it is asked only after the user has. */
  async function answerTo(query: URLSearchParams, consent: Consent): Promise<URL> {
    const { headers } = await fetch(`${url}/approved/authorize?${query}`, { redirect: 'manual' });
    const answer = new URL(headers.get('Location') ?? '');
    if (consent.cancel) {
      answer.searchParams.delete('code');
      answer.searchParams.set('error', habits.cancelError);
    } else {
      consentOfCode.set(answer.searchParams.get('code'), consent);
    }
    return answer;
  }

  const router = Router()
    .use(express.urlencoded())
    .get('/authorize', (_request, response) => {
      response.send(consentPage(name));
    })
    .post('/authorize', async (request, response) => {
      const query = new URL(request.url, url).searchParams;
      if (habits.acceptsRequest?.(query) === false) {
        response.status(400).json({ error: 'invalid_request' });
        return;
      }
      const answer = await answerTo(query, consentSchema.parse(request.body));
      if (query.get('response_mode') === 'form_post') response.send(formPostPage(answer));
      else response.redirect(303, answer.href);
    })
    .post(['/token', '/revoke'], async ({ body }, response, next) => {
      if (!(await habits.acceptsSecret(String(body.client_secret), url))) {
        response.status(400).json({ error: 'invalid_client' });
      } else if (body.grant_type === 'authorization_code' && !consentOfCode.has(body.code)) {
        response.status(400).json({ error: 'invalid_grant' });
      } else {
        next();
      }
    })
    .use('/approved', service.requestHandler)
    .use(service.requestHandler);

  return { router, service };
}
