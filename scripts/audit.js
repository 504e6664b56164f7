import { parseArgs } from 'node:util';

import { auditDatabase } from './audit/auditDatabase.js';
import { connectToProject } from './connectToProject.js';

const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
if (!project) {
  console.error('Usage: npm run audit -- --project <projectId>');
  process.exit(2);
}

const problems = await auditDatabase(connectToProject(project));
problems.forEach((problem) => console.log(problem));
console.log(`${problems.length} inconsistencies in project ${project}`);
process.exit(problems.length === 0 ? 0 : 1);
