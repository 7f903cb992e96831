import { object } from 'yup';
import { reference, validate, wholeNumber } from '../../common/rules/fields.js';
import { Refusal } from '../../common/rules/refusal.js';
import { addPiece } from '../services/storage/partialUploads.js';

const pieceSchema = object({ id: reference().required(), offset: wholeNumber(0, Number.MAX_SAFE_INTEGER).required() });

export const receivePiece = async (req, res) => {
  const { id, offset } = validate(pieceSchema, { id: req.params.id, offset: req.query.offset });
  const received = await addPiece(req, id, offset, req.iterator({ destroyOnReturn: false })).catch((error) => {
    throw error.code === 'ECONNRESET' ? new Refusal(400, 'unreadable_request') : error;
  });
  res.json({ received });
};
