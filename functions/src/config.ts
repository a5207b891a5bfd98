import { defineSecret, defineString } from 'firebase-functions/params';

export const okapiUrl = defineString('OKAPI_URL');
export const consumerKey = defineString('OKAPI_CONSUMER_KEY');
export const consumerSecret = defineSecret('OKAPI_CONSUMER_SECRET');
export const geocoderUrl = defineString('GEOCODER_URL', { default: '' });
export const signInCallbacks = defineString('SIGN_IN_CALLBACKS', { default: 'hollowlog://oauth' });
