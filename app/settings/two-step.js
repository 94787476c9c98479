import { RecoveryCodes } from '../../src/components/settings/RecoveryCodes';
import { TwoStepSetupForm } from '../../src/components/settings/TwoStepSetupForm';
import { TwoStepStatus } from '../../src/components/settings/TwoStepStatus';
import { useEnableTwoStep, useStartTwoStepSetup } from '../../src/hooks/use-credentials';

export default function TwoStepScreen() {
  const setup = useStartTwoStepSetup();
  const activation = useEnableTwoStep();

  if (activation.data) return <RecoveryCodes codes={activation.data.recoveryCodes} />;
  if (setup.data) return <TwoStepSetupForm {...setup.data} activation={activation} />;
  return <TwoStepStatus setup={setup} />;
}
