import Joi from 'joi';
import { signInSchema } from './accountSchemas';

export const deletionSchema = Joi.object({
  password: signInSchema.extract('password'),
});
