import { useTranslation } from 'react-i18next';
import { AbuseHelpCard } from '@/components/help/AbuseHelpCard';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { LeaveGuard } from '@/components/writing/LeaveGuard';
import { useGoBack } from '@/hooks/useGoBack';

import { AgreementStep } from './AgreementStep';
import { ParticipantCard } from './ParticipantCard';
import { PauseStep } from './PauseStep';
import { TurnStep } from './TurnStep';
import { TALK_STEPS, useTalkState } from './useTalkState';

export const TalkScreen = () => {
  const { t } = useTranslation('compass');
  const goBack = useGoBack();
  const { step, stepIndex, setStepIndex, participants, setParticipant, getNamedParticipant, agreement, setAgreement } =
    useTalkState();
  const isLastStep = stepIndex === TALK_STEPS.length - 1;
  const isInProgress = stepIndex > 0 && !isLastStep;

  return (
    <Screen
      title={t('talk.title')}
      isScrollable={false}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      footer={
        <>
          <Button
            label={t(`talk.${step.kind}.next`)}
            onPress={isLastStep ? goBack : () => setStepIndex(stepIndex + 1)}
          />
          <DoubleTapGuard key={stepIndex} />
        </>
      }
    >
      {/* The key resets the scroll position at each step. */}
      <ScreenScrollView key={stepIndex}>
        <ProgressBar
          label={t('talk.progress', { number: stepIndex + 1, total: TALK_STEPS.length })}
          progress={(stepIndex + 1) / TALK_STEPS.length}
        />
        {step.kind === 'participants' && (
          <>
            <SceneBanner sky="dusk" title={t('talk.participants.title')} message={t('talk.participants.message')} />
            {(['first', 'second'] as const).map((key) => (
              <ParticipantCard
                key={key}
                label={t(`talk.participants.${key}`)}
                participant={participants[key]}
                onChange={(participant) => setParticipant(key, participant)}
              />
            ))}
            <AbuseHelpCard />
          </>
        )}
        {step.kind === 'pause' && <PauseStep />}
        {'speaker' in step && (
          <TurnStep
            kind={step.kind}
            speaker={getNamedParticipant(step.speaker)}
            listener={getNamedParticipant(step.listener)}
          />
        )}
        {step.kind === 'agreement' && <AgreementStep agreement={agreement} onChange={setAgreement} />}
      </ScreenScrollView>
      <LeaveGuard isActive={isInProgress || agreement.trim() !== ''} />
    </Screen>
  );
};
