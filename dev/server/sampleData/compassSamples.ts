import type { OpenInvite } from '@leeward/domain';

import type { SampleContext } from './sampleContext';

export const addCompassSamples = async ({ maya, sam }: SampleContext): Promise<void> => {
  const { code } = await maya.request<OpenInvite>('POST', '/invites');
  await sam.request('POST', '/invites/accept', { code });
};
