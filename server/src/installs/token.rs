use jsonwebtoken::errors::Result;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

const ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
}

/// Signs and verifies install tokens: JWTs that name an install and do not expire.
pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret: &SecretString) -> Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        let mut validation = Validation::new(ALGORITHM);
        validation.set_required_spec_claims(&["sub"]);
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign_token(&self, install_id: Uuid) -> Result<String> {
        jsonwebtoken::encode(
            &Header::new(ALGORITHM),
            &Claims { sub: install_id },
            &self.encoding_key,
        )
    }

    /// Returns the id of the install that `token` names.
    pub fn verify_token(&self, token: &str) -> Result<Uuid> {
        let decoded = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)?;
        Ok(decoded.claims.sub)
    }
}
