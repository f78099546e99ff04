import { useNavigation } from '@react-navigation/native';
import { listFirstSteps } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { FACE_ROUTES } from '../../navigation/routes/faceRoutes.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { createAnyRecordQuery } from '../../services/api/queries/setupQueries.js';
import { combineQueryStates, useLiveQuery } from '../staff/useLiveQuery.js';
import { usePlantData } from '../staff/usePlantData.js';
import { useAddUsualReasons } from './useAddUsualReasons.js';

/** Returns the query state, and `guide`: the progress and next step, or null when all are done. */
export function useFirstSteps() {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const plantData = usePlantData();
  const anyJobCard = useLiveQuery(createAnyRecordQuery('jobCards'));
  const anyKiosk = useLiveQuery(createAnyRecordQuery('kiosks'));
  const usualReasonsAction = useAddUsualReasons();
  const query = combineQueryStates([anyJobCard, anyKiosk]);

  const steps = listFirstSteps({
    ...plantData,
    hasJobCard: anyJobCard.records.length > 0,
    hasKiosk: anyKiosk.records.length > 0,
  });
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return { query, guide: null };

  const createAction = (label, routeName, params) => ({
    label,
    icon: 'add',
    onPress: () => navigation.navigate(routeName, params),
  });
  const operator = plantData.operators.find(({ active, archived }) => active && !archived);
  const addOperatorAction = createAction(t('operators.addFirst'), SETUP_ROUTES.operatorForm);
  const actions = {
    machine: createAction(t('machines.addFirst'), SETUP_ROUTES.machineForm),
    shift: createAction(t('shifts.addFirst'), SETUP_ROUTES.shiftForm),
    operator: addOperatorAction,
    face: operator
      ? createAction(t('guide.enrol', { name: operator.full_name }), FACE_ROUTES.enrolment, {
          operatorId: operator.id,
        })
      : addOperatorAction,
    reasons: usualReasonsAction,
    jobCard: createAction(t('jobCards.addFirst'), SETUP_ROUTES.jobCardForm),
    kiosk: createAction(t('kiosks.addFirst'), SETUP_ROUTES.kioskPairing),
  };

  const guide = {
    doneCount: steps.filter((step) => step.isDone).length,
    stepCount: steps.length,
    message: t(`guide.next.${nextStep.name}`),
    action: actions[nextStep.name],
  };
  return { query, guide };
}
