import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';

interface ParticipantAvatarProps {
  name: string;
  isUser: boolean;
}

export function ParticipantAvatar({ name, isUser }: ParticipantAvatarProps): ReactElement {
  return isUser ? <Avatar name={name} /> : <IconTile icon="business-outline" tone="info" />;
}
