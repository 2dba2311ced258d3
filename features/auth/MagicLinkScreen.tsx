import { useState, type ReactElement } from 'react';
import { CodeForm } from './CodeForm';
import { RequestLinkForm } from './RequestLinkForm';

export function MagicLinkScreen(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  if (email !== null) return <CodeForm email={email} />;
  return <RequestLinkForm purpose="askLink" onSent={setEmail} onHasCode={setEmail} />;
}
