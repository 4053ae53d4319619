import type { IconName } from '@/components/ui/Icon';
import { STAGE_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import type { Stage } from '@/lib/api/generated';

interface StageMoveDescription {
  caption: string;
  submitLabel: string;
  icon: IconName;
  tone: Tone;
}

const CLOSING_MOVES: Partial<Record<Stage, StageMoveDescription>> = {
  firmado: {
    caption: 'Cuenta para la meta y cierra la liga',
    submitLabel: 'Registrar firma',
    icon: 'key-outline',
    tone: 'success',
  },
  rechazado: {
    caption: 'El banco dijo que no; se puede reabrir',
    submitLabel: 'Marcar como rechazado',
    icon: 'close-circle-outline',
    tone: 'danger',
  },
  cancelado: {
    caption: 'No se reabre y cierra la liga',
    submitLabel: 'Cancelar solicitud',
    icon: 'ban-outline',
    tone: 'danger',
  },
};

/** How a move is presented. The server decides which moves are allowed. */
export function describeStageMove(fromStage: Stage, toStage: Stage): StageMoveDescription {
  const isReopening = fromStage === 'rechazado';
  return (
    CLOSING_MOVES[toStage] ?? {
      caption: isReopening ? 'Reabre la solicitud' : 'La siguiente etapa',
      submitLabel: `${isReopening ? 'Reabrir en' : 'Pasar a'} ${STAGE_LABELS[toStage]}`,
      icon: isReopening ? 'refresh-outline' : 'arrow-forward',
      tone: 'success',
    }
  );
}
