import { serveTask } from '../../threads/serveTask';
import { writeWorkbook } from '../xlsx';

serveTask(writeWorkbook);
