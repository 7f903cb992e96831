// The real backend with one course, in a process of its own, since it cannot load under React Native's presets.
import { apiClient } from '../../../dev/apiClient.js';
import { recordMaker } from '../../../dev/records.js';
import { startStandIn } from '../../../dev/standIn.js';

const { url, sessions, stop } = await startStandIn();
const make = recordMaker(apiClient(url, sessions.admin.token));
const course = await make.course({ students: [await make.student({ fullName: 'Awa Sy' })] });

process.once('disconnect', stop);
process.send({ url, courseId: course.id });
