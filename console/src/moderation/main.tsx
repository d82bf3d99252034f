import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createQueryClient } from '../shared/api';
import { ConsoleApp } from './ConsoleApp';
import '../shared/base.css';
import './ui/ui.css';
import './shell.css';
import './queue/queue.css';
import './item/item.css';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={createQueryClient()}>
    <ConsoleApp />
  </QueryClientProvider>,
);
