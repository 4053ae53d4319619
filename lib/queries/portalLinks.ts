import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';

import { createPortalLink, getCredit } from '@/lib/api/generated';
import { revokePortalLinkMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDevice } from '@/lib/device/DeviceContext';
import type { SecureStorageAdapter } from '@/lib/device/types';
import { readSessionSecret, saveSessionSecret } from '@/lib/session/sessionSecrets';

import type { MutationResult } from './results';

// The server keeps only a hash of each link, so the phone that generates one keeps its URL.
const savedLinkSchema = z.object({ id: z.string(), url: z.string() });
const buildSecretKey = (creditId: string): string => `portal-link.${creditId}`;

async function generateUrl(secureStorage: SecureStorageAdapter, creditId: string): Promise<string> {
  const { data } = await createPortalLink({ path: { credit_id: creditId }, throwOnError: true });
  const savedLink = { id: data.id, url: data.url };
  await saveSessionSecret(secureStorage, buildSecretKey(creditId), JSON.stringify(savedLink));
  return data.url;
}

async function resolveUrl(
  secureStorage: SecureStorageAdapter,
  creditId: string,
): Promise<string | null> {
  // Not from the cache: another phone may have replaced the link since the screen loaded.
  const { data } = await getCredit({ path: { credit_id: creditId }, throwOnError: true });
  if (data.portalLink === null || data.portalLink.isExpired) {
    return generateUrl(secureStorage, creditId);
  }
  const savedText = await readSessionSecret(secureStorage, buildSecretKey(creditId));
  const savedLink = savedText === null ? null : savedLinkSchema.parse(JSON.parse(savedText));
  return savedLink?.id === data.portalLink.id ? savedLink.url : null;
}

/**
 * Resolves to the URL of the active link, which it generates if there is none, or to `null` if
 * this phone does not hold it. It never revokes a link that works.
 */
export function useResolvePortalUrl(
  creditId: string,
): UseMutationResult<string | null, unknown, void> {
  const { secureStorage } = useDevice();
  return useMutation({ mutationFn: () => resolveUrl(secureStorage, creditId) });
}

/** Resolves to the URL of a new link. The previous link stops working. */
export function useReplacePortalLink(creditId: string): UseMutationResult<string, unknown, void> {
  const { secureStorage } = useDevice();
  return useMutation({ mutationFn: () => generateUrl(secureStorage, creditId) });
}

export function useRevokePortalLink(): MutationResult<typeof revokePortalLinkMutation> {
  return useMutation(revokePortalLinkMutation());
}
