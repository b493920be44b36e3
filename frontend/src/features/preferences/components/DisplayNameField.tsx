import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../../../components/ui';

type DisplayNameFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function DisplayNameField(props: DisplayNameFieldProps): ReactElement {
  return (
    <TextField
      label="Display name"
      placeholder="Your name"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
