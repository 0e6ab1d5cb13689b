import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Sheet } from '../../../components/sheet/sheet';
import { listActiveTags } from '../use-tag-list';
import { describeFailure } from './describe-failure';
import { EndingStep } from './ending-step';
import { cancelEnrolment, type Enrolment, finishEnrolment, startEnrolment, useEnrolmentStore } from './enrolment-store';
import { LabellingStep } from './labelling-step';
import { ReadingStep } from './reading-step';
import { useEnrolmentStep } from './use-enrolment-step';

interface CurrentStepProps {
  enrolment: Enrolment;
}

function CurrentStep({ enrolment }: CurrentStepProps): ReactNode {
  const step = useEnrolmentStep(enrolment);
  switch (step.name) {
    case 'starting':
      return <ReadingStep enrolment={enrolment} />;
    case 'reading':
      return <ReadingStep enrolment={enrolment} expiresAt={step.expiresAt} />;
    case 'labelling':
      return <LabellingStep enrolment={enrolment} maskedUid={step.maskedUid} />;
    case 'saved':
      return (
        <EndingStep
          icon={CircleCheck}
          tone="success"
          title="Tag saved."
          message="It's in the list now."
          actionLabel="Add next"
          onAction={() => finishEnrolment(enrolment, enrolment.draft, true)}
        />
      );
    case 'failed': {
      const matchingTags = listActiveTags(enrolment.unitId).filter(({ maskedUid }) => maskedUid === step.maskedUid);
      return (
        <EndingStep
          {...describeFailure(step.failure, matchingTags)}
          tone="error"
          actionLabel="Try again"
          onAction={() => startEnrolment(enrolment.unitId, enrolment)}
        />
      );
    }
  }
}

interface EnrolmentSheetProps {
  unitId: string;
}

/** Shown whenever the store holds an enrolment of this unit, which is how one resumes. */
export function EnrolmentSheet({ unitId }: EnrolmentSheetProps): ReactNode {
  const enrolment = useEnrolmentStore((state) => state.enrolment);
  if (enrolment?.unitId !== unitId) return null;
  return (
    <Sheet onClose={cancelEnrolment}>
      <CurrentStep key={enrolment.commandId} enrolment={enrolment} />
    </Sheet>
  );
}
