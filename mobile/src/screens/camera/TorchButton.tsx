import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="flashlight-on"
      variant={isOn ? 'primary' : 'tonal'}
      accessibleName={t(isOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
      onPress={() => onChange(!isOn)}
    />
  );
}
