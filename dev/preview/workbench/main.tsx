import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { demoPeople } from '../../seed/demoPeople';
import { signInOnFirstVisit } from './signInPhone';
import { Workbench } from './Workbench';
import './workbench.css';

// After a failure, the phone shows its sign-in screen.
await signInOnFirstVisit('1', demoPeople.sam.contact).catch(console.error);

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Workbench />
  </QueryClientProvider>,
);
