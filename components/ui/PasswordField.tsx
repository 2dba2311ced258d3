import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOffLine : EyeLine}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          variant="plain"
          tone="neutral"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
