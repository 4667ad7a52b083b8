import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { LOOPBACK, serve } from '../emulator/ports.js';

const PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign-in provider stand-in</title>
<link rel="icon" href="data:,">
<style>
  form { display: grid; gap: 1rem; max-width: 22rem; margin: 3rem auto; font: 1rem system-ui; }
  input, button { box-sizing: border-box; width: 100%; padding: 0.8rem; font: inherit; }
</style>
<form method="post">
  <h1>Sign-in provider</h1>
  <p>This stand-in vouches for any address.</p>
  <label>E-mail <input name="email" type="email" required autofocus></label>
  <button>Continue</button>
  <button name="refuse" value="yes" formnovalidate>Refuse</button>
</form>
</html>`;

/** An OpenID Connect provider that insists on PKCE, and asks on its own page who is signing in. */
export async function startSignOnProvider({ hostname = LOOPBACK, ...listenOn } = {}) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const emailByCode = new Map();

  service.on('beforeAuthorizeRedirect', ({ url: { searchParams } }, { body }) => {
    if (body.refuse) {
      searchParams.delete('code');
      searchParams.set('error', 'access_denied');
    } else {
      emailByCode.set(searchParams.get('code'), body.email);
    }
  });
  service.on('beforeTokenSigning', ({ payload }, { body }) => {
    const email = emailByCode.get(body.code);
    Object.assign(payload, { sub: email, email, email_verified: true });
  });
  service.on('beforeResponse', (response, { body }) => {
    if (body.code_verifier) return;
    Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
  });

  const app = express()
    .get('/authorize', (_request, response) => response.send(PAGE))
    .post('/authorize', express.urlencoded(), (request, _response, next) => {
      // The library has no page of its own: it answers the GET, which the form has put off.
      request.method = 'GET';
      next();
    })
    .use(service.requestHandler);

  const server = await serve(app, listenOn);
  issuer.url = `http://${hostname}:${server.port}`;
  return server;
}
