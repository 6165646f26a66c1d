import {readSignInCode} from './apiDriver';

/** Signs in as `email`, starting from the welcome screen. */
export const signIn = async (app, email) => {
  await app.tap('Sign in');
  await app.getField('Email address').fill(email);
  await app.tap('Send code');
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await readSignInCode(email));
};
