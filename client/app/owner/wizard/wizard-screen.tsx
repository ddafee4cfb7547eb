export const WizardScreen = (): null => null;
