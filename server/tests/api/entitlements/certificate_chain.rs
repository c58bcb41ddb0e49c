use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    KeyUsagePurpose, PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384,
};
use serde_json::Value;

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const RECEIPT_SIGNING_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];

/// A new root, intermediate and leaf, with the extensions that mark Apple's.
pub struct CertificateChain {
    pub root_der: Vec<u8>,
    pub leaf_key: KeyPair,
    encoded_certificates: Vec<String>,
}

impl CertificateChain {
    pub fn generate() -> Self {
        let generate_key = || KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let root =
            CertifiedIssuer::self_signed(create_authority_params("Root"), generate_key()).unwrap();

        let intermediate_params =
            add_extension(create_authority_params("Intermediate"), INTERMEDIATE_OID);
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_params, generate_key(), &root).unwrap();

        let leaf_key = generate_es256_key();
        let leaf_params = add_extension(CertificateParams::default(), RECEIPT_SIGNING_OID);
        let leaf = leaf_params.signed_by(&leaf_key, &intermediate).unwrap();

        let certificates = [leaf.der(), intermediate.der(), root.der()];
        Self {
            root_der: root.der().to_vec(),
            leaf_key,
            encoded_certificates: certificates.map(|der| BASE64_STANDARD.encode(der)).into(),
        }
    }

    /// Signs `payload` as a JWS that carries this chain.
    pub fn sign_payload(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(self.encoded_certificates.clone());
        let key = EncodingKey::from_ec_pem(self.leaf_key.serialize_pem().as_bytes()).unwrap();
        jsonwebtoken::encode(&header, payload, &key).unwrap()
    }
}

pub fn generate_es256_key() -> KeyPair {
    KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap()
}

fn create_authority_params(common_name: &str) -> CertificateParams {
    let mut params = CertificateParams::default();
    params
        .distinguished_name
        .push(DnType::CommonName, common_name);
    params.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
    params.key_usages = vec![KeyUsagePurpose::KeyCertSign];
    params
}

fn add_extension(mut params: CertificateParams, oid: &[u64]) -> CertificateParams {
    let der_null = vec![5, 0];
    params
        .custom_extensions
        .push(CustomExtension::from_oid_content(oid, der_null));
    params
}
