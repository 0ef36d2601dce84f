import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { isUnderWay, runStatus } from '@/services/checklists';
import { selectLatestRuns, selectTemplates } from '@/stores/checklists/selectors';
import { useAppSelector } from '../hooks';
import { useToday } from '../useToday';
import type { RunRoute } from './RunSheet';

interface Props {
  rocketId: string;
  onRun: (route: RunRoute) => void;
}

/** Starts or resumes a checklist for one rocket. It asks which only if there are several. */
export function RunChecklistButton({ rocketId, onRun }: Props): ReactElement {
  const ask = useAsk();
  const today = useToday();
  const templates = useAppSelector(selectTemplates);
  const underWay = useAppSelector((state) => selectLatestRuns(state, rocketId)).filter((run) =>
    isUnderWay(run, today),
  );
  const toStart = templates.filter(
    ({ id, steps }) => steps.length > 0 && !underWay.some(({ templateId }) => templateId === id),
  );
  const answers = [
    ...underWay.map((run) => ({
      label: run.name,
      detail: runStatus(run, today),
      onChoose: () => onRun({ templateId: run.templateId, rocketId }),
    })),
    ...toStart.map(({ id, name }) => ({ label: name, onChoose: () => onRun({ templateId: id, rocketId }) })),
  ];
  const askWhich = (): void =>
    ask({ title: 'Which checklist?', message: 'Its result goes on this card.', answers });
  return (
    <Button
      icon="checklist"
      label={underWay.length > 0 ? 'Resume' : 'Checklist'}
      spoken={underWay.length > 0 ? 'Resume checklist' : 'Run checklist'}
      disabled={answers.length === 0}
      onPress={answers.length === 1 ? answers[0].onChoose : askWhich}
    />
  );
}
