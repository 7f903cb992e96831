import { object, string } from 'yup';
import { validate } from '../../common/rules/fields.js';
import { createLink } from '../services/downloads/downloadLinks.js';

const linkSchema = object({ url: string().required().max(4000).matches(/^\/\w/) });

export const create = async ({ site, signIn, baseUrl, body }, res) =>
  res.status(201).json(await createLink(site, signIn.id, baseUrl + validate(linkSchema, body).url));
