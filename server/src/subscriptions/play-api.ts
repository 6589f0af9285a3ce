import { createPrivateKey } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { OutboundRequestError, postForm, sendOutboundRequest } from '../http/outbound-request';
import type { Clock } from '../services';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_SECONDS = 300;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
/** A malformed token, an unknown one, and one that expired too long ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** Far above a real token's length, and below the length at which a URL is refused. */
const MAX_TOKEN_LENGTH = 4096;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });
const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** The fields of `SubscriptionPurchaseV2` that the server reads. */
const playPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

type PlayPurchase = z.infer<typeof playPurchaseSchema>;

/** A client of the Google Play Developer API. */
export interface PlayApi {
  /** Returns null when Google Play does not know `purchaseToken`. */
  findPurchase(purchaseToken: string): Promise<PlayPurchase | null>;
  acknowledgePurchase(productId: string, purchaseToken: string): Promise<void>;
}

interface PlayApiOptions {
  apiUrl: string;
  packageName: string;
  /** The content of the service account's key file. */
  serviceAccountJson: string;
  clock: Clock;
}

/** Returns a function that gets an access token by OAuth's JWT bearer grant and reuses it until it expires. */
function createAccessTokenSource(serviceAccountJson: string, clock: Clock): () => Promise<string> {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(serviceAccountJson));
  const privateKey = createPrivateKey(serviceAccount.private_key);
  let cachedToken: { value: string; expiresAt: Date } | undefined;

  return async function getAccessToken() {
    const now = clock.now();
    if (cachedToken && cachedToken.expiresAt > now) return cachedToken.value;
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(addSeconds(now, ASSERTION_LIFETIME_SECONDS))
      .sign(privateKey);
    const response = await postForm(serviceAccount.token_uri, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const { access_token: value, expires_in: lifetimeSeconds } = accessTokenSchema.parse(await response.json());
    cachedToken = { value, expiresAt: addSeconds(now, lifetimeSeconds - TOKEN_EXPIRY_MARGIN_SECONDS) };
    return value;
  };
}

export function createPlayApi({ apiUrl, packageName, serviceAccountJson, clock }: PlayApiOptions): PlayApi {
  const getAccessToken = createAccessTokenSource(serviceAccountJson, clock);
  const purchasesUrl = new URL(`/androidpublisher/v3/applications/${packageName}/purchases`, apiUrl).href;
  return {
    async findPurchase(purchaseToken) {
      if (purchaseToken.length > MAX_TOKEN_LENGTH) return null;
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const headers = { authorization: `Bearer ${await getAccessToken()}` };
      try {
        const response = await sendOutboundRequest(url, { headers });
        return playPurchaseSchema.parse(await response.json());
      } catch (error) {
        if (error instanceof OutboundRequestError && UNKNOWN_TOKEN_STATUSES.includes(error.status)) return null;
        throw error;
      }
    },

    async acknowledgePurchase(productId, purchaseToken) {
      const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      const headers = { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' };
      await sendOutboundRequest(url, { method: 'POST', headers, body: '{}' });
    },
  };
}
